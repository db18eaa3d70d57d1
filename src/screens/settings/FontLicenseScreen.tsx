import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { FONT_LICENSE } from '@/assets/fontLicense';
import { Typography } from '@/components/base/Typography';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { StackScreen } from '@/components/screen/StackScreen';
import { spacing } from '@/theme/theme';

export const FontLicenseScreen = (): ReactNode => (
  <StackScreen title="Font licenses">
    <RowGroup>
      {Object.entries(FONT_LICENSE.copyrightNotices).map(
        ([fontName, notice]) => (
          <ListRow key={fontName} strong title={fontName} subtitle={notice} />
        ),
      )}
    </RowGroup>
    <Typography variant="small" color="textMuted">
      Both fonts are licensed under the SIL Open Font License, Version 1.1,
      which is also available with a FAQ at https://scripts.sil.org/OFL
    </Typography>
    <Typography role="heading" variant="bodyStrong">
      {FONT_LICENSE.title}
    </Typography>
    {FONT_LICENSE.sections.map(({ heading, paragraphs }) => (
      // A hardware keyboard scrolls by moving the focus.
      <View key={heading} tabIndex={0} style={styles.section}>
        <SectionHeader variant="label" title={heading} />
        {paragraphs.map(paragraph => (
          <Typography key={paragraph} variant="small">
            {paragraph}
          </Typography>
        ))}
      </View>
    ))}
  </StackScreen>
);

const styles = StyleSheet.create({ section: { gap: spacing.md } });
