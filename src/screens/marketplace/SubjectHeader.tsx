import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { Typography } from '@/components/base/Typography';
import { TextColumn } from '@/components/layout/TextColumn';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { useRunAction } from '@/hooks/useRunAction';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/store/ServicesContext';
import { spacing } from '@/theme/theme';
import type { SearchSubject } from '@/types/marketplace';
import { formatSearchText } from '@/utils/marketplace/searchSubject';

type SubjectHeaderProps = { subject: SearchSubject };

/** Shows the search text, which the user can take to another app in any state of the search. */
export const SubjectHeader = ({ subject }: SubjectHeaderProps): ReactNode => {
  const { clipboard, shareSheet } = useServices();
  const runAction = useRunAction();
  const showToast = useToast();
  const searchText = formatSearchText(subject);

  const copySearchText = () => {
    clipboard.copyText(searchText);
    showToast({ message: 'Search text copied' });
  };

  return (
    <View style={styles.row}>
      <InstrumentThumbnail instrument={subject} />
      <TextColumn minWidth={120}>
        <Typography variant="caption" color="textMuted">
          Listings like
        </Typography>
        <Typography variant="subheading" numberOfLines={3}>
          {searchText}
        </Typography>
      </TextColumn>
      <View style={styles.buttons}>
        <IconButton
          icon="content-copy"
          label="Copy search text"
          variant="plain"
          onPress={copySearchText}
        />
        <IconButton
          icon="export-variant"
          label="Share search text"
          variant="plain"
          onPress={() =>
            runAction(
              () => shareSheet.shareText(searchText),
              'Couldn’t share. Try again.',
            )
          }
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  buttons: { flexDirection: 'row' },
});
