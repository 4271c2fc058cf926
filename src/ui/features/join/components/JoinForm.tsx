import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isAccessDenied } from '@data/api/errors';
import { useInvitePreview, useJoinSquad } from '@data/queries/invitePreview';
import {
  Button,
  Column,
  ErrorNotice,
  Icon,
  ScreenFooter,
  ScreenScrollView,
  TextField,
} from '@ui/shared/components';
import { fontFamilies, spacing } from '@ui/shared/theme';

import { useInviteCodeInput } from '../hooks/useInviteCodeInput';
import { InviteLookupResult } from './InviteLookupResult';

type JoinFormProps = { initialText: string; onOpenSquad: (squadId: string) => void };

export function JoinForm({ initialText, onOpenSquad }: JoinFormProps): ReactNode {
  const { t } = useTranslation();
  const input = useInviteCodeInput(initialText);
  const previewQuery = useInvitePreview(input.code);
  const joinMutation = useJoinSquad(input.code);
  const preview = previewQuery.data;

  function getFieldError(): string | undefined {
    if (input.isMalformed) {
      return t('join.codeMalformed');
    }
    return isAccessDenied(previewQuery.error) ? t('errors.codes.invite_invalid') : undefined;
  }

  function changeText(text: string): void {
    joinMutation.reset();
    input.changeText(text);
  }

  function submitForm(): void {
    if (preview?.isMember) {
      onOpenSquad(preview.squadId);
    } else {
      joinMutation.mutate(undefined, { onSuccess: squad => onOpenSquad(squad.id) });
    }
  }

  return (
    <>
      <ScreenScrollView canRefresh={false}>
        <Column style={styles.field}>
          <TextField
            label={t('join.code')}
            hint={t('join.codeHint')}
            error={getFieldError()}
            value={input.text}
            trailing={preview && <Icon name="check-circle" color="primary" />}
            autoFocus={initialText === ''}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={changeText}
            onBlur={input.finishEditing}
            style={styles.input}
          />
        </Column>
        <InviteLookupResult hasCode={input.code !== ''} query={previewQuery} />
      </ScreenScrollView>
      <ScreenFooter>
        <Column gap="sm">
          {preview && <ErrorNotice error={joinMutation.error} />}
          <Button
            label={t(preview?.isMember ? 'join.openSquad' : 'join.submit')}
            isBusy={joinMutation.isPending}
            isDisabled={preview === undefined}
            onPress={submitForm}
          />
        </Column>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.sm },
  input: { fontFamily: fontFamilies.extraBold, fontSize: 22, letterSpacing: 4 },
});
