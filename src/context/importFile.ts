import { create } from 'zustand';
import type { Table } from '../domain/import/table';

/** The file that Export picked, held for as long as the Import screen is open. */
export const useImportFile = create<{ table: Table | null }>(() => ({ table: null }));
