export const sync = {
  waiting_one: 'Offline · {{count}} change waiting to sync',
  waiting_other: 'Offline · {{count}} changes waiting to sync',
  lastSynced: 'Offline · Last synced {{ago}}',
  notRefreshed: {
    offline: "Couldn't refresh. Check your connection and try again.",
    failed: "Couldn't refresh everything. Try again in a moment.",
  },
  dismiss: 'Dismiss',
  more: '{{count}} more',
  refused: {
    addFoodLog: "A food wasn't saved",
    editFoodLog: "A food wasn't changed",
    deleteFoodLog: "A food wasn't deleted",
    addDrinkLog: "A drink wasn't saved",
    editDrinkLog: "A drink wasn't changed",
    deleteDrinkLog: "A drink wasn't deleted",
    addWorkout: "A workout wasn't saved",
    editWorkout: "A workout wasn't changed",
    deleteWorkout: "A workout wasn't deleted",
    setWakeTime: "A wake time wasn't saved",
    setSwap: "A swap wasn't saved",
    editProfile: "A profile change wasn't saved",
    saveFood: "One of your foods wasn't saved",
    deleteSavedFood: "One of your foods wasn't deleted",
  },
  faults: {
    full: {
      title: 'This phone is out of space',
      message: 'Free up some space to keep logging. What you saved before is safe.',
    },
    damaged: {
      title: 'Some data on this phone was damaged',
      message: "Topoff gets it back from your account when you're online.",
    },
    lost_write: {
      title: 'A change was lost',
      message: 'It was damaged on this phone before it could sync. Check your latest logs.',
    },
  },
} as const;
