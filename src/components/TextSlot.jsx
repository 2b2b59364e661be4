import AppText from './AppText';

/** Renders a prop that takes a string or an element: a string becomes an `AppText` with `textProps`. */
export default function TextSlot({ children, ...textProps }) {
  if (!children) return null;
  if (typeof children !== 'string') return children;
  return <AppText {...textProps}>{children}</AppText>;
}
