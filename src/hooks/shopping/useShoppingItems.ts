import { useSWRConfig } from 'swr';
import { useSession } from '@/contexts/SessionContext';
import { countOpenLines } from '@/domain/shopping/householdList';
import type { ShoppingLine } from '@/domain/shopping/lines';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';
import { useToday } from '@/hooks/ui/useToday';
import { loadHouseholdList, setLineChecked, type LoadedList } from '@/services/shoppingService';

function useListKey(): [name: string, today: string] {
  return ['householdList', useToday()];
}

export function useHouseholdList(): Query<LoadedList> {
  return useSessionQuery(useListKey(), (session) => loadHouseholdList(session, new Date()));
}

/** Undefined until the list has loaded. */
export function useOpenShoppingCount(): number | undefined {
  const { data: list } = useHouseholdList();
  return list && countOpenLines(list.lines);
}

/** Shows the tick at once, and takes it back if it cannot be saved. */
export function useToggleLine(line: ShoppingLine): AsyncAction {
  const session = useSession();
  const key = useListKey();
  const { mutate } = useSWRConfig();

  function showChecked(isChecked: boolean): void {
    void mutate<LoadedList>(
      key,
      (list) =>
        list && {
          ...list,
          lines: list.lines.map((other) =>
            other.id === line.id ? { ...other, isChecked } : other,
          ),
        },
      { revalidate: false },
    );
  }

  return useAsyncAction(async () => {
    showChecked(!line.isChecked);
    try {
      await setLineChecked(session, line, !line.isChecked, new Date());
    } catch (error) {
      showChecked(line.isChecked);
      throw error;
    }
  });
}
