import { MAX_PHOTO_COUNT, isPhotoAccessRequired } from '@kapualj/domain/reports';
import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { isCameraDenied, pickPhotos, recoverPickedPhotos } from '../services/reports/photo-picker';
import { storePhoto } from '../services/reports/store-photo';
import { showToast } from '../utils/toast';

/** Adds photos to the form of `useReportForm`, and applies the rule for denied photo access. */
export function useReportPhotos({ form, saveValues }) {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const { showDialog } = useDialog();
  const [isBusy, setIsBusy] = useState(false);

  const getPhotoNames = () => form.getValues('photoNames');
  const showError = (code) => showToast(t(`reports.errors.${code}`), { type: 'error' });
  const isAccessRequired = (isAccessDenied) =>
    isPhotoAccessRequired({
      category: form.getValues('category'),
      photoCount: getPhotoNames().length,
      isAccessDenied,
    });

  async function explainDenial() {
    const shouldOpenSettings = await showDialog({
      icon: 'camera',
      title: t('reports.photos.deniedTitle'),
      message: t(`reports.photos.${isAccessRequired(true) ? 'deniedRequired' : 'deniedOptional'}`),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await openSettings();
  }

  async function storePhotos(uris) {
    if (uris.length === 0) return;
    setIsBusy(true);
    // Older Android pickers ignore the selection limit.
    const freeCount = MAX_PHOTO_COUNT - getPhotoNames().length;
    if (uris.length > freeCount) showError('too_many_files');
    for (const uri of uris.slice(0, freeCount)) {
      await storePhoto(fileStorage, uri).then(
        (name) => form.setValue('photoNames', [...getPhotoNames(), name]),
        () => showError('photo_unreadable'),
      );
    }
  }

  /** `urisPromise` resolves to `null` if access is denied. */
  const finishPicking = (urisPromise) =>
    urisPromise
      .then((uris) => (uris ? storePhotos(uris) : void explainDenial()))
      .catch(() => showError('picker_unavailable'))
      .then(() => {
        form.setValue('isPickerOpen', false);
        setIsBusy(false);
      });

  const recoverPhotos = useEffectEvent(() => {
    if (form.getValues('isPickerOpen')) finishPicking(recoverPickedPhotos());
  });
  useEffect(() => recoverPhotos(), []);

  return {
    isBusy,

    async addPhotos(source) {
      setIsBusy(true);
      // Android can end the app as soon as the picker is in front.
      form.setValue('isPickerOpen', true);
      await saveValues();
      await finishPicking(pickPhotos(source, MAX_PHOTO_COUNT - getPhotoNames().length));
    },

    removePhoto: (name) =>
      form.setValue(
        'photoNames',
        getPhotoNames().filter((photoName) => photoName !== name),
      ),

    /** Resolves to whether the flow may go on. If not, it has offered the system settings. */
    async confirmPhotos() {
      if (!isAccessRequired(await isCameraDenied())) return true;
      await explainDenial();
      return false;
    },
  };
}
