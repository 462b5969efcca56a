import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { DEFAULT_SETTINGS, type Profile, type Settings } from '../domain/settings';

/** The stored settings and names, with the Display choices and the graph's range among them. */
export const useProfile = create<Profile>(() => ({ settings: DEFAULT_SETTINGS, medications: [] }));

export const useSettings = (): Settings => useProfile((profile) => profile.settings);

/** Whatever is unchanged keeps its identity, so nothing is drawn again for it. */
export function showProfile(next: Partial<Profile>): void {
  useProfile.setState((current) => replaceEqualDeep(current, { ...current, ...next }), true);
}
