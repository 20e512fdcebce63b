import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecoverPictures } from '../../services/pictureRecovery.service';
import { showSuccessToast } from '../../services/toast.service';

/** At launch, saves and opens a picture that was taken while Android had ended the app. */
export function PictureRecovery() {
  const navigation = useNavigation();
  const { mutate: recoverPictures } = useRecoverPictures();

  useEffect(() => {
    function openRecoveredPictures({ bikeId, documentId }) {
      navigation.navigate('BikeDetail', { bikeId });
      if (documentId) navigation.navigate('DocumentEditor', { documentId });
      else navigation.navigate('Photos', { bikeId });
      showSuccessToast('photos.recovery.done');
    }
    recoverPictures(undefined, { onSuccess: (result) => result && openRecoveredPictures(result) });
  }, [navigation, recoverPictures]);

  return null;
}
