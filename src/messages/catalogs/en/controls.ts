export const controls = {
  navigation: {
    back: 'Back',
    close: 'Close',
    // Closes a sheet or a card. Only a screen reader says it.
    dismiss: 'Dismiss',
    returning: 'Returning to where you were',
  },
  outcome: {
    queuedCount_one: '{{count}} more result',
    queuedCount_other: '{{count}} more results',
    unavailable: 'A result could not be shown',
  },
  progress: {
    cancelling: 'Cancelling',
    // For a screen reader. The title is a heading such as "Importing".
    label: '{{title}} progress',
    showDetails: 'Show details',
    // "1:05 left"
    timeLeft: '{{duration}} left',
    position: '{{completed}} of {{total}}',
    speed: '{{size}}/s',
  },
  strength: {
    veryWeak: 'Strength: Very weak',
    weak: 'Strength: Weak',
    fair: 'Strength: Fair',
    good: 'Strength: Good',
    strong: 'Strength: Strong',
  },
  password: {
    minLength_one: 'At least {{count}} character',
    minLength_other: 'At least {{count}} characters',
    mismatch: 'The passwords do not match.',
    confirmation: 'Confirm password',
    replacement: 'New password',
    replacementConfirmation: 'Confirm new password',
    hide: 'Hide password',
    show: 'Show password',
  },
  crash: {
    title: 'Something went wrong',
    message: 'The vault has been locked. Everything that was saved is still in it.',
    restart: 'Restart',
  },
} as const;
