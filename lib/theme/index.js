export * from './paperThemes';
export * from './styles';
export * from './tokens';
export * from './tones';
export * from './typography';
