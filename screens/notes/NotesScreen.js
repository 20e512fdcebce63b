import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/display/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { NOTE_KIND_ICONS } from '../../constants/icons';
import { NOTE_KINDS } from '../../domain/schemas/note';
import { useBikeNotes } from '../../services/notes.service';
import { NoteCard } from './NoteCard';

export function NotesScreen({ route, navigation }) {
  const { bikeId } = route.params;
  const { t } = useTranslation();
  const notes = useBikeNotes(bikeId);
  const [isKindSheetOpen, setIsKindSheetOpen] = useState(false);
  const title = t('bike.sections.Notes');
  if (!notes) return <LoadingScreen title={title} />;

  const addAction = { label: t('notes.add'), onPress: () => setIsKindSheetOpen(true) };
  const kindOptions = NOTE_KINDS.map((kind) => ({
    value: kind,
    label: t(`notes.kinds.${kind}`),
    description: t(`notes.kindDescriptions.${kind}`),
    icon: NOTE_KIND_ICONS[kind],
  }));

  return (
    <>
      <ListScreen
        title={title}
        items={notes}
        renderItem={(note) => <NoteCard note={note} />}
        empty={
          <EmptyState
            icon="reader-outline"
            title={t('notes.empty.title')}
            message={t('notes.empty.message')}
            action={addAction}
          />
        }
        footer={notes.length > 0 && <Button {...addAction} />}
      />
      {isKindSheetOpen && (
        <OptionSheet
          title={t('notes.add')}
          options={kindOptions}
          onChange={(kind) => navigation.navigate('NoteEditor', { bikeId, kind })}
          onDismiss={() => setIsKindSheetOpen(false)}
        />
      )}
    </>
  );
}
