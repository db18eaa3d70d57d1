import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { AppMark } from '@/components/display/AppMark';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { StackScreen } from '@/components/screen/StackScreen';
import { spacing } from '@/theme/theme';
import type { StackRouteProps } from '@/types/navigation';

import { version } from '../../../package.json';

export const AboutScreen = ({
  navigation,
}: StackRouteProps<'About'>): ReactNode => (
  <StackScreen title="About">
    <View style={styles.identity}>
      <AppMark size={88} />
      <View>
        <Typography variant="title" align="center">
          Tonecase
        </Typography>
        <Typography color="textMuted" align="center">
          Version {version}
        </Typography>
      </View>
    </View>
    <SectionHeader title="Privacy" />
    <RowGroup>
      <ListRow
        icon="eye-off-outline"
        iconColor="accent"
        title="No analytics and no ads"
        subtitle="Tonecase doesn’t track you or collect data about how you use it."
      />
      <ListRow
        icon="cellphone-lock"
        iconColor="accent"
        title="Your gear stays on this device"
        subtitle="Without an account, it leaves only in what you share and in your device’s own backups. Photos are saved without their location."
      />
      <ListRow
        icon="cloud-outline"
        iconColor="accent"
        title="Sync is your choice"
        subtitle="If you sign in, the sync server stores your email address, your records and your photos until you delete your account."
      />
      <ListRow
        icon="store-search-outline"
        iconColor="accent"
        title="Searches start with you"
        subtitle="Find similar sends the brand, model and year to the marketplace, and only when you ask."
      />
    </RowGroup>
    <RowGroup>
      <ListRow
        icon="format-font"
        title="Font licenses"
        subtitle="Fraunces and Inter"
        onPress={() => navigation.navigate('FontLicense')}
      />
    </RowGroup>
  </StackScreen>
);

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
