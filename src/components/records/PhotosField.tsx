import { useContext, useState, type ReactNode } from 'react';

import { Keyboard } from 'react-native';

import type { FieldValues } from 'react-hook-form';

import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldRegistryContext } from '@/components/form/fieldRegistry';
import type { BoundFieldProps } from '@/components/form/fieldTypes';
import { useBoundField } from '@/components/form/useBoundField';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import {
  usePhotoDrafts,
  type PhotoProgress,
} from '@/hooks/editor/usePhotoDrafts';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import type { PhotoSource } from '@/types/files';
import type { PhotoDraft } from '@/types/photos';

import { PhotoNoticeBanner } from './PhotoNoticeBanner';
import { PhotoStrip } from './PhotoStrip';

const getHint = (progress: PhotoProgress | null, photoCount: number) => {
  if (progress) {
    return `Preparing photo ${progress.finishedCount + 1} of ${progress.totalCount}…`;
  }
  return photoCount > 1
    ? 'Tap a photo to edit it. Hold and drag to reorder.'
    : undefined;
};

type PhotosFieldProps<Input extends FieldValues, Output> = Pick<
  BoundFieldProps<Input, Output, PhotoDraft[]>,
  'control' | 'name'
> & { limit: number; label?: string };

type MenuTarget = { draft: PhotoDraft; index: number };

/** The enclosing FormScreen's Save waits for photos that are still being prepared. */
export const PhotosField = <Input extends FieldValues, Output>({
  control,
  name,
  limit,
  label,
}: PhotosFieldProps<Input, Output>): ReactNode => {
  const {
    value: drafts,
    error,
    onChange,
  } = useBoundField<Input, Output, PhotoDraft[]>({ control, name });
  const { notice, progress, addPhotos, cropPhoto, makeCover, removePhoto } =
    usePhotoDrafts(drafts, onChange);
  const registry = useContext(FieldRegistryContext);
  const { isRunning, runTask } = useExclusiveTask();
  const [openSheet, setOpenSheet] = useState<'source' | 'menu' | null>(null);
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);

  const runBeforeSave = (startTask: () => Promise<boolean>) =>
    runTask(async () => {
      const task = startTask();
      registry?.registerTask(task);
      await task;
    });
  const startAdding = (source: PhotoSource) =>
    runBeforeSave(() => addPhotos(source, limit - drafts.length));
  const startCropping = (draft: PhotoDraft) =>
    runBeforeSave(() => cropPhoto(draft));

  const showSheet = (sheet: 'source' | 'menu') => {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  };
  const closeSheet = () => setOpenSheet(null);

  const sourceActions: SheetAction[] = [
    {
      label: 'Take photo',
      icon: 'camera-outline',
      onPress: () => startAdding('camera'),
    },
    {
      label: 'Choose from library',
      icon: 'image-multiple-outline',
      onPress: () => startAdding('library'),
    },
  ];

  const listMenuActions = ({ draft, index }: MenuTarget): SheetAction[] => {
    const coverAction: SheetAction = {
      label: 'Make cover',
      icon: 'image-frame',
      onPress: () => makeCover(draft),
    };
    return [
      ...(index > 0 ? [coverAction] : []),
      {
        label: 'Crop',
        icon: 'crop',
        disabled: isRunning,
        onPress: () => startCropping(draft),
      },
      {
        label: 'Remove photo',
        icon: 'trash-can-outline',
        destructive: true,
        onPress: () => removePhoto(draft),
      },
    ];
  };

  return (
    <>
      <FieldFrame
        label={label}
        hint={getHint(progress, drafts.length)}
        error={error}
      >
        <PhotoStrip
          drafts={drafts}
          limit={limit}
          isBusy={isRunning}
          progress={progress}
          onAdd={() => showSheet('source')}
          onPressPhoto={(draft, index) => {
            setMenuTarget({ draft, index });
            showSheet('menu');
          }}
          onReorder={onChange}
        />
      </FieldFrame>
      {notice && <PhotoNoticeBanner notice={notice} onCrop={startCropping} />}
      <ActionSheet
        visible={openSheet === 'source'}
        title="Add a photo"
        actions={sourceActions}
        onClose={closeSheet}
      />
      {menuTarget && (
        <ActionSheet
          visible={openSheet === 'menu'}
          title={limit === 1 ? 'Photo' : `Photo ${menuTarget.index + 1}`}
          actions={listMenuActions(menuTarget)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
