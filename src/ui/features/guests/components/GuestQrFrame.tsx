import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  type HeaderStyle,
  MARKINGS_HEIGHT_ABOVE_HERO,
  PitchMarkings,
  Screen,
  ScreenScrollView,
} from '@ui/shared/components';
import { colors } from '@ui/shared/theme';

type GuestQrFrameProps = { headerStyle: HeaderStyle | undefined; children: ReactNode };

/** A screen whose `headerStyle` extends to the bottom edge. */
export function GuestQrFrame({ headerStyle, children }: GuestQrFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('guests.qr.title')} backButton="close" headerStyle={headerStyle}>
      <Column isFlexible style={headerStyle && { backgroundColor: colors[headerStyle.color] }}>
        {headerStyle && (
          <>
            <PitchMarkings sport={headerStyle.sport} top={-MARKINGS_HEIGHT_ABOVE_HERO} />
            <PitchMarkings sport={headerStyle.sport} bottom={-MARKINGS_HEIGHT_ABOVE_HERO} />
          </>
        )}
        <ScreenScrollView>{children}</ScreenScrollView>
      </Column>
    </Screen>
  );
}
