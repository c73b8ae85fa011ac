import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { Icon, type IconName } from '@/components/ui/display/Icon';
import { Tile } from '@/components/ui/display/Tile';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListRow } from '@/components/ui/layout/ListRow';
import type { AllergenOption, ToleranceLock } from '@/domain/triedFoods/toleranceOptions';
import type { Tone } from '@/lib/theme';
import { getAllergenLabel } from '@/utils/labels';
import { SpeciesChips } from './SpeciesChips';
import { formatAllergenHint } from './toleranceText';

const LOCK_TONES: Record<ToleranceLock, Tone> = {
  avoided: 'red',
  paused: 'yellow',
  doctor_check: 'blue',
  related_allergy: 'blue',
  earlier_reaction: 'yellow',
  introduced: 'green',
};

function getIconName({ isSelected, lock }: AllergenOption): IconName {
  if (isSelected) return 'checkmark-circle';
  return lock ? 'lock-closed' : 'ellipse-outline';
}

interface ToleranceRowProps {
  option: AllergenOption;
  babyName: string;
  speciesIds: string[];
  onToggle: () => void;
  onToggleSpecies: (foodId: string) => void;
}

export function ToleranceRow({
  option,
  babyName,
  speciesIds,
  onToggle,
  onToggleSpecies,
}: ToleranceRowProps): ReactElement {
  const { status, lock, isSelected, species } = option;
  const name = getAllergenLabel(status.allergenId);
  const hint = formatAllergenHint(option);

  return (
    <>
      <Pressable
        role="checkbox"
        aria-label={lock ? `${name}, ${hint}` : name}
        aria-checked={isSelected}
        disabled={lock !== null}
        onPress={onToggle}
        className="active:opacity-60"
      >
        <ListRow
          title={name}
          titleVariant="item"
          titleColor={lock ? 'muted' : 'text'}
          subtitle={hint}
          leading={
            <Tile tone={lock ? LOCK_TONES[lock] : 'gray'} size="small">
              <AllergenIllustration allergenId={status.allergenId} size={30} />
            </Tile>
          }
          trailing={
            <Icon
              name={getIconName(option)}
              size={26}
              color={isSelected && !lock ? 'link' : 'muted'}
            />
          }
        />
      </Pressable>
      {option.hasPeanutRisk && !lock && (
        <View className="pb-3">
          <Notice
            tone="blue"
            icon="medical"
            message={`Choose peanut only if ${babyName} eats it regularly. With severe eczema or a reaction to egg, see the doctor before starting it.`}
          />
        </View>
      )}
      {species.length > 0 && (
        <SpeciesChips
          options={species}
          babyName={babyName}
          selectedIds={speciesIds}
          onToggle={onToggleSpecies}
        />
      )}
    </>
  );
}
