import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame, FormTextField, Icon, Row, Text, Touchable } from '@ui/shared/components';
import { colors, heights, radii, spacing } from '@ui/shared/theme';
import { getSportStyle, LISTED_SPORTS } from '@ui/shared/theme/sports';

import type { SquadFormState } from '../hooks/useSquadForm';

type SportOptionProps = { sport: string; isSelected: boolean; onSelect: () => void };

function SportOption({ sport, isSelected, onSelect }: SportOptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={sport}
      aria-checked={isSelected}
      onPress={isSelected ? undefined : onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon name={getSportStyle(sport).icon} color={isSelected ? 'onHeaderAccent' : 'primary'} />
      <Text variant="labelSmall" color={isSelected ? 'onHeader' : 'textPrimary'}>
        {sport}
      </Text>
    </Touchable>
  );
}

/** The listed sports, and "Other", which reveals a text input for the same form field. */
export function SportField({ form }: { form: SquadFormState }): ReactNode {
  const { t } = useTranslation();
  const selectedSport = useWatch({ control: form.control, name: 'sport' });
  const [isOther, setIsOther] = useState(!LISTED_SPORTS.includes(selectedSport));

  function selectSport(listedSport: string | null): void {
    setIsOther(listedSport === null);
    form.setValue('sport', listedSport ?? '', { shouldDirty: true });
    form.clearErrors('sport');
  }

  return (
    <>
      <FieldFrame label={t('squadForm.sport')}>
        <Row role="radiogroup" aria-label={t('squadForm.sport')} align="stretch" canWrap>
          {LISTED_SPORTS.map(sport => (
            <SportOption
              key={sport}
              sport={sport}
              isSelected={!isOther && sport === selectedSport}
              onSelect={() => selectSport(sport)}
            />
          ))}
          <SportOption
            sport={t('squadForm.other')}
            isSelected={isOther}
            onSelect={() => selectSport(null)}
          />
        </Row>
      </FieldFrame>
      {isOther && (
        <FormTextField
          control={form.control}
          name="sport"
          label={t('squadForm.otherSport')}
          placeholder={t('squadForm.otherSportPlaceholder')}
          autoFocus={selectedSport === ''}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('defaultFeePence')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: heights.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.header, backgroundColor: colors.header },
});
