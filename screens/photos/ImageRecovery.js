import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecoverImages } from '../../services/imageRecovery.service';
import { showSuccessToast } from '../../services/toast.service';

/** At launch, saves and opens an image that was taken while Android had ended the app. */
export function ImageRecovery() {
  const navigation = useNavigation();
  const { mutate: recoverImages } = useRecoverImages();

  useEffect(() => {
    function openRecoveredImages({ bikeId, documentId }) {
      navigation.navigate('BikeDetail', { bikeId });
      if (documentId) navigation.navigate('DocumentEditor', { documentId });
      else navigation.navigate('Photos', { bikeId });
      showSuccessToast('photos.recovery.done');
    }
    recoverImages(undefined, { onSuccess: (result) => result && openRecoveredImages(result) });
  }, [navigation, recoverImages]);

  return null;
}
