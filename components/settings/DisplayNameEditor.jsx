import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema } from '@kapualj/domain/users';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSession } from '../../context/SessionContext';
import { getErrorMessage } from '../../utils/error-message';
import { showToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { MenuRow } from '../ui/MenuRow';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

/** The form outlives its sheet, so closing the sheet by accident loses no typing. */
export function DisplayNameEditor({ displayName }) {
  const { t } = useTranslation();
  const { updateProfile } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    values: { displayName },
  });

  const saveName = handleSubmit(async (changes) => {
    try {
      await updateProfile(changes);
      setIsOpen(false);
      showToast(t('more.profile.nameSaved'));
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <MenuRow icon="create" label={t('more.profile.editName')} onPress={() => setIsOpen(true)} />
      <BottomSheet
        title={t('more.profile.editName')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t('more.profile.name')}
          errorMessage={t('more.profile.nameError')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={saveName}
        />
        {formState.errors.root && <Banner tone="danger" message={formState.errors.root.message} />}
        <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={saveName} />
      </BottomSheet>
    </>
  );
}
