export const KIND_ICONS = { labour: 'tool', supply: 'package' } as const;
