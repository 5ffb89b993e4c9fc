import { router } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { pickPlant } from '@/core/commands/round';
import { oddFruitWeight } from '@/core/domain/second-look';
import { totals } from '@/core/queries/figures';
import type { GardenPlant } from '@/core/queries/garden';
import type { Round, Typed } from '@/core/queries/round';
import type { Shown } from '@/core/store/schema';
import { haptics } from '@/platform/haptics';
import { announce } from '@/ui/announce';
import { confirm } from '@/ui/confirm';

import { useRehearsal } from '../harvests/use-rehearsal';
import { useWeigh, useWeightUnit } from '../shell/preferences';
import { useReadAhead, useReader } from '../shell/read-ahead';
import { useJournal } from '../shell/services';
import { confirmDiscard } from '../shell/use-form';
import type { Line } from './figure-lines';
import { ERASE } from './keypad';
import { figuresOf, NOTHING_TYPED, typedOf, withoutLastKey } from './typed-figures';

export interface PickingProps {
  round: Round;
  plant: GardenPlant;
  /** What this round has already logged for the plant. */
  harvest: Shown<'harvest'> | undefined;
  onChange: (round: Round) => void;
  onSaved: (round: Round, record: number | null) => void;
}

interface Picking {
  typed: Typed;
  active: Line;
  focusRequest: number;
  error: { line?: string; message: string } | null;
  activate(line: Line): void;
  type(line: Line, text: string): void;
  press(key: string): void;
  /** From the count to the weight, and from there to saving. */
  advance(): void;
  goTo(at: number): void;
}

/** The keypad's state for the plant at hand. */
export function usePicking({ round, plant, harvest, onChange, onSaved }: PickingProps): Picking {
  const journal = useJournal();
  const unit = useWeightUnit();
  const weigh = useWeigh();
  const [cursor, setCursor] = useState({ at: round.at, line: 'fruitCount' as Line, request: 1 });
  const [error, setError] = useState<Picking['error']>(null);
  const read = useReader();
  const variety = { varietyId: plant.varietyId };
  useReadAhead(totals, variety);
  useRehearsal(plant.id);
  const saving = useRef(false);
  const typed = round.typed ?? (harvest ? typedOf(harvest, unit) : NOTHING_TYPED);
  const active = cursor.line;
  const focus = (line: Line): void => setCursor({ at: round.at, line, request: cursor.request + 1 });
  if (cursor.at !== round.at) {
    focus('fruitCount');
    setError(null);
  }
  useEffect(() => announce(`${plant.label}, ${plant.varietyName}`), [plant.label, plant.varietyName]);

  function type(line: Line, text: string): void {
    // A key pressed now would be stored with the round as it was before this save.
    if (saving.current) return;
    setError(null);
    onChange({ ...round, typed: { ...typed, [line]: text } });
  }

  // The keypad gets one function for good, so that it isn't drawn again at each digit.
  const latestPress = useRef((_key: string) => {});
  useLayoutEffect(() => {
    latestPress.current = (key) =>
      type(active, key === ERASE ? withoutLastKey(typed[active]) : typed[active] + key);
  });
  const press = useCallback((key: string) => latestPress.current(key), []);

  async function passesSecondLook(): Promise<boolean> {
    const odd = oddFruitWeight(figuresOf(typed, unit), await read(totals, variety));
    if (!odd) return true;
    const usually =
      odd.usualG === null ? '' : ` Your ${plant.varietyName} is usually about ${weigh(odd.usualG)}.`;
    return confirm({
      title: 'Is that weight right?',
      message: `That makes ${weigh(odd.eachG)} a fruit.${usually}`,
      confirmLabel: 'Save it',
      cancelLabel: 'Let me fix it',
    });
  }

  async function save(): Promise<void> {
    if (harvest && !round.typed) return onChange({ ...round, at: round.at + 1 });
    if (!(await passesSecondLook())) return focus('totalWeightG');
    const outcome = await journal.run(pickPlant, { round, figures: figuresOf(typed, unit) });
    if (outcome.ok) {
      haptics.saved();
      return onSaved(outcome.value.round, outcome.value.record);
    }
    const { kind, message, fields = {} } = outcome.refusal;
    const line = Object.keys(fields).find((name) => name in typed) as Line | undefined;
    setError({ line, message });
    announce(message);
    if (line) focus(line);
    if (kind === 'accessClosed') router.push('/subscribe');
  }

  return {
    typed,
    active,
    focusRequest: cursor.request,
    error,
    type,
    press,
    activate: (line) => setCursor((current) => (current.line === line ? current : { ...current, line })),
    advance() {
      if (active === 'fruitCount') return typed.fruitCount ? focus('totalWeightG') : focus('fruitCount');
      if (saving.current) return;
      saving.current = true;
      void save().finally(() => (saving.current = false));
    },
    async goTo(at) {
      const unsaved = Object.values(round.typed ?? {}).some(Boolean);
      if (!unsaved || (await confirmDiscard())) onChange({ ...round, at, typed: null });
    },
  };
}
