export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

/** The smallest touch target. */
export const TARGET = 44;

/** On a wide window the app is a centred column. */
export const column = { width: '100%', maxWidth: 520, alignSelf: 'center' } as const;
