import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { getFileKind, getOutputFormat, isDraft } from '../../domain/attachments/fileTypes';
import { useDraftPdfThumbnailUri, useStoredThumbnailUri } from '../../services/thumbnails.service';
import { Icon } from '../display/Icon';
import { Spinner } from '../display/Spinner';

const FILE_KIND_ICONS = {
  image: 'image-outline',
  pdf: 'document-text-outline',
  other: 'document-attach-outline',
};

function Preview({ attachment, uri }) {
  if (uri === undefined) return <Spinner color="navyLight" />;
  if (uri === null) return <Icon name={FILE_KIND_ICONS[getFileKind(attachment)]} size={26} />;

  // Only photo records lack a mimeType. Paper is cropped to its letterhead.
  const contentPosition = attachment.mimeType ? 'top' : 'center';
  const canBeTransparent = getOutputFormat(attachment) === 'png';
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      // The disk cache would keep a copy of a deleted image.
      cachePolicy="memory"
      contentPosition={contentPosition}
      style={[StyleSheet.absoluteFill, canBeTransparent && styles.paper]}
    />
  );
}

function StoredPreview({ attachment }) {
  return <Preview attachment={attachment} uri={useStoredThumbnailUri(attachment)} />;
}

function DraftPdfPreview({ attachment }) {
  return <Preview attachment={attachment} uri={useDraftPdfThumbnailUri(attachment.uri)} />;
}

function AttachmentPreview({ attachment }) {
  const fileKind = getFileKind(attachment);
  if (fileKind === 'other') return <Preview attachment={attachment} uri={null} />;
  if (!isDraft(attachment)) return <StoredPreview attachment={attachment} />;
  if (fileKind === 'pdf') return <DraftPdfPreview attachment={attachment} />;
  return <Preview attachment={attachment} uri={attachment.uri} />;
}

/** A decorative preview of an attachment or photo record, which fills the box that `style` sets. */
export function Thumbnail({ attachment, style }) {
  return (
    <View aria-hidden style={[styles.box, style]}>
      <AttachmentPreview attachment={attachment} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
    overflow: 'hidden',
  },
  paper: { backgroundColor: colors.paper },
});
