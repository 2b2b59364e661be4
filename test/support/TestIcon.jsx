/** Replaces every Lucide icon. Icons are decorative, and their SVG elements take a fifth of the rendering time. */
export default function TestIcon() {
  return null;
}
