/** Android's back button reaches a sheet through its modal's `onRequestClose`. */
export function useBackToClose(_onClose: () => void): void {}
