export const radius = { chip: 8, tile: 12, field: 16, card: 20, dialog: 24, sheet: 32, pill: 999 } as const;
