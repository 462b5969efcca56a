export const shadows = {
  raised: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.18)' },
  floating: { boxShadow: '0 10px 20px rgba(0, 0, 0, 0.16)' },
} as const;
