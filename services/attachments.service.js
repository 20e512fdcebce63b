import { skipToken, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { getFileExtension, isDraft } from '../domain/attachments/fileTypes';
import { getAttachmentPath } from '../storage/paths';
import { createId } from './records.service';

/** The prefix of every query that caches the uri of an attachment or thumbnail. */
export const FILE_URI_QUERY_KEY = ['fileUri'];

/** Copies a draft into the store and returns the stored attachment. A stored one passes through. */
export async function storeAttachment(transaction, attachment) {
  if (!isDraft(attachment)) return attachment;
  const { uri, mimeType, fileName, fileHash } = attachment;
  const fileUri = getAttachmentPath(createId(), getFileExtension(attachment));
  await transaction.addFile(uri, fileUri);
  return { fileUri, mimeType, fileName, fileHash };
}

export const resolveAttachmentUri = async (files, attachment) =>
  isDraft(attachment) ? attachment.uri : files.resolveUri(attachment.fileUri);

/** The uri of the full file. It is undefined while it resolves, and without an `attachment`. */
export function useAttachmentUri(attachment) {
  const { files } = usePlatform();
  const { data } = useQuery({
    queryKey: [...FILE_URI_QUERY_KEY, 'full', attachment?.fileUri ?? attachment?.uri],
    queryFn: attachment ? () => resolveAttachmentUri(files, attachment) : skipToken,
  });
  return data;
}
