import { useEffectEvent, useLayoutEffect } from 'react';

const DISABLED_STORAGE_KEY = 'nawe.shortcuts-disabled';

export function areShortcutsEnabled(): boolean {
  return localStorage.getItem(DISABLED_STORAGE_KEY) !== 'true';
}

/** Speech input types stray letters, so single-key shortcuts must have an off switch. */
export function setShortcutsEnabled(isEnabled: boolean): void {
  localStorage.setItem(DISABLED_STORAGE_KEY, String(!isEnabled));
}

function isShortcutEvent(event: KeyboardEvent): boolean {
  const isTyping =
    event.target instanceof Element && event.target.matches('input:not([type=range]), textarea, select');
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isDialogOpen = document.querySelector('dialog[open]') !== null;
  return !isTyping && !hasModifier && !isDialogOpen && !event.repeat && areShortcutsEnabled();
}

/** Runs `onPress` when `key` is pressed outside text fields and dialogs. */
export function useShortcut(key: string, onPress: () => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (isShortcutEvent(event) && event.key.toUpperCase() === key) {
      event.preventDefault();
      onPress();
    }
  });
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return (): void => document.removeEventListener('keydown', listener);
  }, []);
}
