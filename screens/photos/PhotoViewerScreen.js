import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ZoomImage } from '../../components/attachments/ZoomImage';
import { ZoomPager } from '../../components/attachments/ZoomPager';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { toCalendarDate } from '../../domain/dates';
import { useAttachmentUri } from '../../services/attachments.service';
import { useBike } from '../../services/bikes.service';
import { useDeletePhoto, usePhotos } from '../../services/photos.service';
import { useBikeRecords } from '../../services/records.service';
import { useShareAttachment } from '../../services/sharing.service';
import { PhotoDetails } from './PhotoDetails';
import { useConfirmPhotoDeletion } from './useConfirmPhotoDeletion';

function PhotoPage({ photo, pageSize }) {
  const { t } = useTranslation();
  const uri = useAttachmentUri(photo);
  return <ZoomImage uri={uri} label={photo.caption || t('photos.photo')} pageSize={pageSize} />;
}

function PhotoViewer({ bike, photos, incidents, initialIndex }) {
  const { t } = useTranslation();
  const sharePhoto = useShareAttachment();
  const deletePhoto = useDeletePhoto();
  const confirmPhotoDeletion = useConfirmPhotoDeletion();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const isCover = photo.id === bike.coverPhotoId;
  const subjectLabel = photo.subject && t(`common.photoSubjects.${photo.subject}`);

  function shareCurrentPhoto() {
    const description = photo.caption || subjectLabel || toCalendarDate(photo.takenAt);
    sharePhoto.mutate({ attachment: photo, nameParts: [bike.name, description] });
  }

  async function deleteCurrentPhoto() {
    const linkedIncidents = incidents.filter((incident) => incident.photoIds.includes(photo.id));
    const isConfirmed = await confirmPhotoDeletion({ isCover, incidents: linkedIncidents });
    if (isConfirmed) deletePhoto.mutate(photo);
  }

  const actions = [
    {
      icon: 'share-outline',
      label: t('common.share'),
      isDisabled: sharePhoto.isPending,
      onPress: shareCurrentPhoto,
    },
    { icon: 'trash-outline', label: t('photos.delete.label'), onPress: deleteCurrentPhoto },
  ];

  return (
    <ScreenFrame
      title={subjectLabel ?? t('photos.photo')}
      actions={actions}
      footer={<PhotoDetails photo={photo} isCover={isCover} />}
    >
      <ZoomPager
        pages={photos}
        index={index}
        onIndexChange={setSelectedIndex}
        getPageKey={(page) => page.id}
        renderPage={(page, { pageSize }) => <PhotoPage photo={page} pageSize={pageSize} />}
      />
    </ScreenFrame>
  );
}

/** Pages through `photoIds`, which stay the same when an edit takes a photo out of the filter. */
export function PhotoViewerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId, photoIds, initialIndex } = route.params;
  const bike = useBike(bikeId);
  const incidents = useBikeRecords('incidents', bikeId);
  const shownIds = new Set(photoIds);
  const photos = usePhotos(bikeId)?.filter((photo) => shownIds.has(photo.id));
  const isEmpty = photos?.length === 0;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (!bike || !incidents || !photos || isEmpty) return <LoadingScreen title={t('photos.photo')} />;
  return (
    <PhotoViewer bike={bike} photos={photos} incidents={incidents} initialIndex={initialIndex} />
  );
}
