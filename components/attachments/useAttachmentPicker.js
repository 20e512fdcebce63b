import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SOURCE_ICONS } from '../../constants/icons';
import { usePlatform } from '../../context/PlatformContext';
import { createRotatedDraft, discardDrafts, pickDrafts } from '../../services/drafts.service';
import { useDialog } from '../overlays/DialogProvider';

export const PHOTO_SOURCES = ['camera', 'library'];
const SOURCES_BY_PURPOSE = { photo: PHOTO_SOURCES, paper: [...PHOTO_SOURCES, 'files'] };

/** Runs tasks that resolve to drafts, and discards their drafts on unmount, also late ones. */
function useDraftTasks() {
  const { files } = usePlatform();
  const [results] = useState(() => new Set());
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: (task) => task() });

  useEffect(
    () => () => results.forEach(async (result) => discardDrafts(files, await result)),
    [files, results],
  );

  function runTask(task) {
    // The mutation has already reported a failure, as a toast or in `error`.
    const result = mutateAsync(task).catch(() => []);
    results.add(result);
    return result;
  }

  return { runTask, isBusy: isPending, error };
}

/**
 * Picks files as drafts that last until the screen unmounts. `purpose` is 'photo' or 'paper'.
 * Nothing rejects: on cancel or failure, picking resolves to [] and `rotateAttachment` to its
 * argument. Pass `error` to PermissionNotice.
 */
export function useAttachmentPicker({ purpose, bikeId }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { requestChoice } = useDialog();
  const { runTask, isBusy, error } = useDraftTasks();

  const pickFrom = (source, { allowsMultiple } = {}) =>
    runTask(() => pickDrafts(platform, { source, allowsMultiple, target: { purpose, bikeId } }));

  async function requestAttachments({ title, allowsMultiple }) {
    const chosenSource = await requestChoice({
      icon: purpose === 'photo' ? 'image-outline' : 'document-attach-outline',
      title,
      choices: SOURCES_BY_PURPOSE[purpose].map((source) => ({
        value: source,
        label: t(`photos.sources.${source}`),
        icon: SOURCE_ICONS[source],
        variant: source === 'camera' ? 'primary' : 'outlined',
      })),
    });
    return chosenSource ? pickFrom(chosenSource, { allowsMultiple }) : [];
  }

  async function rotateAttachment(attachment) {
    const [draft] = await runTask(async () => [await createRotatedDraft(platform, attachment)]);
    return draft ?? attachment;
  }

  return { pickFrom, requestAttachments, rotateAttachment, isBusy, error };
}
