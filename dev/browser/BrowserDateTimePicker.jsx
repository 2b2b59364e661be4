import { radius, size, spacing, typography } from '../../src/constants/theme';

/** `services.DateTimePicker` in the browser preview: an HTML date or time input. */
export default function BrowserDateTimePicker({ label, mode, value, min, max, theme, onChange }) {
  function handleChange(event) {
    // The input reports '' while it is partly filled.
    if (event.target.value !== '') {
      onChange(event.target.value);
    }
  }

  const style = {
    boxSizing: 'border-box',
    minHeight: size.input,
    paddingInline: spacing.lg,
    border: `1px solid ${theme.colors.inputBorder}`,
    borderRadius: radius.md,
    outlineColor: theme.colors.primary,
    background: theme.colors.surface,
    color: theme.colors.textPrimary,
    colorScheme: theme.isDark ? 'dark' : 'light',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  };
  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={value}
      min={min}
      max={max}
      onChange={handleChange}
      style={style}
    />
  );
}
