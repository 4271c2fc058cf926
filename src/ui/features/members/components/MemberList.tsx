import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Member } from '@domain/contracts';
import { searchMembers } from '@domain/members';
import {
  CardSegment,
  Column,
  EmptyState,
  Icon,
  IconButton,
  TextField,
} from '@ui/shared/components';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { spacing } from '@ui/shared/theme';

const MIN_MEMBER_COUNT_FOR_SEARCH = 20;

type MemberListProps = {
  members: Member[];
  header: ReactNode;
  footer?: ReactNode;
  renderRow: (member: Member) => ReactNode;
};

/** A virtualised list of members, with a search field when it is long. */
export function MemberList({ members, header, footer, renderRow }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const [searchText, setSearchText] = useState('');
  const visibleMembers = searchMembers(members, searchText);
  const isSearching = searchText !== '';

  return (
    <FlashList
      data={visibleMembers}
      keyExtractor={member => member.userId}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === visibleMembers.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          {(isSearching || members.length >= MIN_MEMBER_COUNT_FOR_SEARCH) && (
            <TextField
              label={t('members.search')}
              value={searchText}
              onChangeText={setSearchText}
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="search"
              leading={<Icon name="magnify" color="iconMuted" />}
              trailing={
                isSearching && (
                  <IconButton
                    icon="close-circle"
                    size={20}
                    color="iconMuted"
                    label={t('members.clearSearch')}
                    onPress={() => setSearchText('')}
                  />
                )
              }
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('members.noMatchTitle')}
          message={t('members.noMatchMessage')}
        />
      }
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      // The default keeps a matched row in position, which scrolls the search field off the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
