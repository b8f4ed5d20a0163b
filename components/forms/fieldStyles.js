import { createStylesHook, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../../lib/theme';

/** The box of a text field, shared with the controls that look like one. */
export const useFieldStyles = createStylesHook((colors) => ({
  box: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the content.
  focusedBox: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalidBox: {
    borderColor: colors.rejected,
    outlineColor: colors.rejected,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  lockedBox: { borderColor: colors.border, backgroundColor: colors.surfaceVariant, outlineWidth: 0 },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    width: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: SPACING.md,
    color: colors.text,
  },
  value: { flexShrink: 1 },
  multilineInput: { minHeight: 104, paddingVertical: SPACING.md, verticalAlign: 'top' },
  accessory: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
}));
