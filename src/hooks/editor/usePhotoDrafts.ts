import { useEffect, useRef, useState } from 'react';

import { createPhotoDraft, findPhotoFile } from '@/services/files/photoFiles';
import { useServices } from '@/store/ServicesContext';
import { PermissionDeniedError } from '@/types/errors';
import type { PhotoSource } from '@/types/files';
import type { PhotoDraft } from '@/types/photos';

/** The outcome of the last action, for display under the photos. */
export type PhotoNotice =
  | { kind: 'cropOffer'; draft: PhotoDraft }
  | { kind: 'denied' | 'unavailable' | 'pickFailed'; source: PhotoSource }
  | { kind: 'unreadable'; failedCount: number; totalCount: number }
  | { kind: 'cropDenied' | 'cropFailed' | 'notDownloaded' };

export type PhotoProgress = { finishedCount: number; totalCount: number };

/** `addPhotos` and `cropPhoto` never reject. They resolve to false after a failure, which `notice` describes. */
type PhotoDraftActions = {
  notice: PhotoNotice | null;
  progress: PhotoProgress | null;
  addPhotos: (source: PhotoSource, limit: number) => Promise<boolean>;
  cropPhoto: (draft: PhotoDraft) => Promise<boolean>;
  makeCover: (draft: PhotoDraft) => void;
  removePhoto: (draft: PhotoDraft) => void;
};

export const usePhotoDrafts = (
  drafts: PhotoDraft[],
  onChange: (drafts: PhotoDraft[]) => void,
): PhotoDraftActions => {
  const services = useServices();
  const [notice, setNotice] = useState<PhotoNotice | null>(null);
  const [progress, setProgress] = useState<PhotoProgress | null>(null);

  // The user can reorder or remove photos while others are being prepared.
  const latestDraftsRef = useRef(drafts);
  useEffect(() => {
    latestDraftsRef.current = drafts;
  }, [drafts]);

  const updateDrafts = (update: (current: PhotoDraft[]) => PhotoDraft[]) => {
    latestDraftsRef.current = update(latestDraftsRef.current);
    onChange(latestDraftsRef.current);
  };

  // One at a time, because a decoded camera image can take 200 MB of memory.
  const preparePhotos = async (paths: string[]) => {
    const totalCount = paths.length;
    let failedCount = 0;
    for (const [finishedCount, path] of paths.entries()) {
      setProgress({ finishedCount, totalCount });
      try {
        const draft = await createPhotoDraft(services, path);
        updateDrafts(current => [...current, draft]);
        if (totalCount === 1) {
          setNotice({ kind: 'cropOffer', draft });
        }
      } catch {
        failedCount += 1;
        setNotice({ kind: 'unreadable', failedCount, totalCount });
      }
    }
    setProgress(null);
    return failedCount === 0;
  };

  const addPhotos = async (source: PhotoSource, limit: number) => {
    setNotice(null);
    try {
      const result = await services.photoPicker.pickPhotos(source, limit);
      if (result.status === 'picked') {
        return await preparePhotos(result.paths);
      }
      if (result.status === 'cancelled') {
        return true;
      }
      setNotice({ kind: result.status, source });
    } catch {
      setNotice({ kind: 'pickFailed', source });
    }
    return false;
  };

  const cropPhoto = async ({ id, mediaKey, temporaryPath }: PhotoDraft) => {
    setNotice(null);
    try {
      const path =
        temporaryPath ?? (await findPhotoFile(services, mediaKey, 'full'));
      if (path === null) {
        setNotice({ kind: 'notDownloaded' });
        return false;
      }
      const croppedPath = await services.photoPicker.cropPhoto(path);
      if (croppedPath !== null) {
        setProgress({ finishedCount: 0, totalCount: 1 });
        const cropped = await createPhotoDraft(services, croppedPath);
        updateDrafts(current =>
          current.map(draft => (draft.id === id ? cropped : draft)),
        );
      }
      return true;
    } catch (error) {
      setNotice({
        kind:
          error instanceof PermissionDeniedError ? 'cropDenied' : 'cropFailed',
      });
      return false;
    } finally {
      setProgress(null);
    }
  };

  const makeCover = ({ id }: PhotoDraft) =>
    updateDrafts(current => [
      ...current.filter(draft => draft.id === id),
      ...current.filter(draft => draft.id !== id),
    ]);

  const removePhoto = ({ id }: PhotoDraft) => {
    setNotice(null);
    updateDrafts(current => current.filter(draft => draft.id !== id));
  };

  return { notice, progress, addPhotos, cropPhoto, makeCover, removePhoto };
};
