import Move from 'lucide-react-native/icons/move';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Plant } from '../../lib/island/plant';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import { SaveFailureNotice } from '../common/SaveFailureNotice';
import { PlantDetailsCard } from './PlantDetailsCard';
import type { PlantSelection } from './usePlantSelection';

interface Props {
  plant: Plant;
  selection: PlantSelection;
  nowMs: number;
  isCompact: boolean;
}

/** The selected plant's details, the prompt to move it, or the question before its removal. */
export function SelectionPanel({ plant, selection, nowMs, isCompact }: Props) {
  const { t } = useTranslation();
  const { mode, setMode } = selection;
  const name = t(`species.${plant.speciesId}.name`);
  const movePrompt = t('island.moving', { name });
  useAnnouncement(
    mode === 'moving' ? movePrompt : t('island.details.announcement', { name }),
  );
  const showDetails = () => setMode('details');

  if (mode === 'moving') {
    return (
      <Notice
        isFloating
        tone="positive"
        icon={Move}
        title={movePrompt}
        action={{ label: t('common.cancel'), onPress: showDetails }}
      />
    );
  }
  return (
    <>
      {selection.hasSaveFailed && <SaveFailureNotice isFloating />}
      <PlantDetailsCard
        plant={plant}
        nowMs={nowMs}
        isCompact={isCompact}
        onMove={() => setMode('moving')}
        onRemove={() => setMode('confirmingRemoval')}
        onClose={selection.clearSelection}
      />
      {mode === 'confirmingRemoval' && (
        <Dialog
          title={t('island.removal.title', { name })}
          body={t('island.removal.body')}
          onRequestClose={showDetails}
        >
          <Button
            variant="danger"
            label={t('island.removal.confirm')}
            onPress={selection.removePlant}
          />
          <Button
            variant="secondary"
            label={t('island.removal.keep')}
            onPress={showDetails}
          />
        </Dialog>
      )}
    </>
  );
}
