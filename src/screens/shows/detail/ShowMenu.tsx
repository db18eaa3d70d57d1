import { useState, type ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useDeleteShow } from '@/hooks/shows/useDeleteShow';
import { useSaveShowStatus } from '@/hooks/shows/useShows';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import { useToday } from '@/hooks/useToday';
import { useServices } from '@/store/ServicesContext';
import type { ShowPlan, ShowStatus } from '@/types/shows';
import { formatSetlistText } from '@/utils/shows/setlist';
import { listStatusTransitions } from '@/utils/shows/showStatus';

type StatusAction = { label: string; icon: IconName; message: string };

const STATUS_ACTIONS: Record<ShowStatus, StatusAction> = {
  planned: {
    label: 'Back to planned',
    icon: 'calendar-refresh-outline',
    message: 'Show planned again',
  },
  done: {
    label: 'Mark done',
    icon: 'calendar-check-outline',
    message: 'Show marked done',
  },
  cancelled: {
    label: 'Mark cancelled',
    icon: 'calendar-remove-outline',
    message: 'Show cancelled',
  },
};

type ShowMenuProps = { plan: ShowPlan };

export const ShowMenu = ({ plan }: ShowMenuProps): ReactNode => {
  const { show, songs } = plan;
  const navigation = useNavigation();
  const { shareSheet } = useServices();
  const formatters = useFormatters();
  const today = useToday();
  const runAction = useRunAction();
  const saveStatus = useSaveShowStatus(show.id);
  const deleteShow = useDeleteShow(show);
  const [isOpen, setIsOpen] = useState(false);

  const openEditor = (mode: 'edit' | 'duplicate') =>
    navigation.navigate('ShowEditor', { mode, showId: show.id });

  const shareSetlist = () =>
    shareSheet.shareText(formatSetlistText(plan, formatters));

  const actions: SheetAction[] = [
    {
      label: 'Edit show',
      icon: 'pencil-outline',
      onPress: () => openEditor('edit'),
    },
    {
      label: 'Duplicate show',
      icon: 'content-duplicate',
      onPress: () => openEditor('duplicate'),
    },
    {
      label: 'Share setlist',
      icon: 'export-variant',
      disabled: songs.length === 0,
      onPress: () => runAction(shareSetlist, 'Couldn’t share. Try again.'),
    },
    ...listStatusTransitions(show, today).map(status => ({
      label: STATUS_ACTIONS[status].label,
      icon: STATUS_ACTIONS[status].icon,
      onPress: () =>
        runAction(() => saveStatus(status, STATUS_ACTIONS[status].message)),
    })),
    {
      label: 'Delete show',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => runAction(deleteShow, 'Couldn’t delete. Try again.'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={show.title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
