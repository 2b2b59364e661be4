import { createStore } from 'zustand/vanilla';

import { getDefaultPaycheckDate } from '../../domain/planner/paycheckDefaults';
import { playSelectionHaptic } from '../../services/haptics';
import { selectMembers } from '../../store/selectors/members';
import { selectPlannerContext } from '../../store/selectors/paychecks';
import { selectInitialPlannerState } from '../../store/selectors/planner';

/**
 * The state of one open planner. Each component subscribes to the values that it shows, which confines a
 * keystroke's render to its row and the totals. `params` are those of the route.
 */
export function createPlannerStore({ planStore, services }, params = {}) {
  const planState = planStore.getState();
  const initialState = selectInitialPlannerState(planState, params, services.crypto.createId());
  const earner = selectMembers(planState).find((member) => member.id === initialState.values.earnerId);

  return createStore((set, get) => ({
    ...initialState,
    isDirty: false,
    // Without a pay schedule the amount is at best a guess, so the planner starts by asking for it.
    isEditingAmount: initialState.edits.paycheckAmount === null && !earner?.paySchedule,
    isRescueDismissed: false,
    // The keys of the lines that the user has focused or added, latest last.
    visitedKeys: [],
    // The key of the line whose input takes the focus when it appears.
    autoFocusKey: null,
    invalidLineCount: 0,
    essentialSheet: { isVisible: false, lineKey: null, openCount: 0 },

    actions: {
      /** `getEdits` maps the current `edits` (see plannerEdits.js) to the next. */
      updateEdits: (getEdits) => set({ edits: getEdits(get().edits), isDirty: true }),

      /** `updateEdits` for a one-tap shortcut, which a haptic acknowledges. */
      fillLines(getEdits) {
        playSelectionHaptic();
        get().actions.updateEdits(getEdits);
      },

      setPaycheckAmount(paycheckAmount) {
        const edits = { ...get().edits, paycheckAmount, coveredAmounts: null };
        set({ edits, isEditingAmount: true, isRescueDismissed: false, isDirty: true });
      },

      /** `changedValues` holds any of `earnerId`, `date` and `nextPaydayOverride`. */
      changeValues(changedValues) {
        const values = { ...get().values, ...changedValues };
        if (values.nextPaydayOverride && values.nextPaydayOverride <= values.date) {
          values.nextPaydayOverride = null;
        }
        set({ values, edits: { ...get().edits, coveredAmounts: null }, isDirty: true });
      },

      /** A default date follows the earner. So does a default amount, which is a guess and opens no Debt Rescue. */
      changeEarner(earnerId) {
        const { values, edits, openedPaycheck, actions } = get();
        const context = selectPlannerContext(planStore.getState());
        const hasDefaultDate =
          !openedPaycheck && values.date === getDefaultPaycheckDate(context, values.earnerId);
        const date = hasDefaultDate ? getDefaultPaycheckDate(context, earnerId) : values.date;

        if (edits.paycheckAmount === null) actions.dismissRescue();
        actions.changeValues({ earnerId, date });
      },

      setIsEditingAmount: (isEditingAmount) => set({ isEditingAmount }),
      openRescue: () => set({ isEditingAmount: false, isRescueDismissed: false }),
      dismissRescue: () => set({ isRescueDismissed: true }),
      visitLine: (lineKey) => set({ visitedKeys: [...get().visitedKeys, lineKey], autoFocusKey: null }),
      revealLine: (lineKey) => set({ visitedKeys: [...get().visitedKeys, lineKey], autoFocusKey: lineKey }),

      openEssentialSheet(lineKey) {
        const openCount = get().essentialSheet.openCount + 1;
        set({ essentialSheet: { isVisible: true, lineKey, openCount }, isEditingAmount: false });
      },

      closeEssentialSheet: () => set({ essentialSheet: { ...get().essentialSheet, isVisible: false } }),

      /** Blocks saving until the returned function is called. */
      registerInvalidLine() {
        set({ invalidLineCount: get().invalidLineCount + 1 });
        return () => set({ invalidLineCount: get().invalidLineCount - 1 });
      },

      /** Clears `isDirty` before the write, so that no draft is saved over `changes` while it is pending. */
      async commitChanges(changes) {
        const wasDirty = get().isDirty;
        set({ isDirty: false });
        try {
          await planStore.getState().saveChanges(changes);
        } catch (error) {
          if (wasDirty) set({ isDirty: true });
          throw error;
        }
      },
    },
  }));
}
