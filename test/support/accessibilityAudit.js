// Checks a tree of host elements, as returned by Testing Library's `screen.toJSON()`.
import { hasMaskedAmount } from '../../src/i18n/amountMask';

// React Native maps no other role of a control to both VoiceOver and TalkBack. 'tab' is used only on Android.
const CHOICE_ROLES = ['checkbox', 'radio', 'switch'];
const CONTROL_ROLES = [...CHOICE_ROLES, 'button', 'link', 'tab'];

function listChildElements(element) {
  return (element.children ?? []).filter((child) => typeof child !== 'string');
}

function getTextContent(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(getTextContent).join('');
}

function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function getValueText({ props }) {
  return props['aria-valuetext'] ?? props.accessibilityValue?.text ?? props.value;
}

/** A nested Text has no native view, so a screen reader ignores its props. */
function listExposedChildren(element) {
  if (element.type === 'Text') return [];
  return listChildElements(element).filter(({ props }) => !props['aria-hidden']);
}

function getAccessibleName(element) {
  if (getLabel(element)) return getLabel(element);
  if (element.type === 'Text') return getTextContent(element);
  return listExposedChildren(element).map(getAccessibleName).filter(Boolean).join(', ');
}

function isPressable({ type, props }) {
  return type !== 'TextInput' && Boolean(props.onClick) && props.accessible !== false;
}

function listControlViolations(element, isInsideAccessibleElement) {
  const { type, props } = element;
  const name = getAccessibleName(element);
  const isChoice = CHOICE_ROLES.includes(props.role);

  return [
    !name && `A control with role ${props.role} has no name`,
    type !== 'TextInput' && !CONTROL_ROLES.includes(props.role) && `"${name}" has no role`,
    isChoice && typeof props.accessibilityState.checked !== 'boolean' && `"${name}" has no checked state`,
    isInsideAccessibleElement && `"${name}" is inside an accessible element, where VoiceOver cannot reach it`,
  ].filter(Boolean);
}

/** Lists the controls without a role, name or state, the nested controls and the masks that would be spoken. */
export function listAccessibilityViolations(element, isInsideAccessibleElement = false) {
  const { type, props } = element;
  const violations = [];

  if (type === 'TextInput' || isPressable(element)) {
    violations.push(...listControlViolations(element, isInsideAccessibleElement));
  }
  if (!isInsideAccessibleElement && (props.accessible || type === 'Text' || type === 'TextInput')) {
    const spokenTexts = [getAccessibleName(element), props.accessibilityHint, getValueText(element)];
    violations.push(
      ...spokenTexts.filter(hasMaskedAmount).map((text) => `"${text}" is spoken with its mask`),
    );
  }

  const areChildrenGrouped = isInsideAccessibleElement || Boolean(props.accessible);
  for (const child of listExposedChildren(element)) {
    violations.push(...listAccessibilityViolations(child, areChildrenGrouped));
  }
  return violations;
}

/** Lists every text, label, hint, placeholder and value below `element`, including hidden and SVG text. */
export function listTexts(element) {
  const { type, props } = element;
  const drawnText = type === 'Text' ? getTextContent(element) : props.content;
  const texts = [
    drawnText,
    getLabel(element),
    props.accessibilityHint,
    props.placeholder,
    getValueText(element),
  ];

  return [
    ...texts.filter((text) => typeof text === 'string'),
    ...listChildElements(element).flatMap(listTexts),
  ];
}
