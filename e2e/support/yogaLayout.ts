import type { Page } from '@playwright/test';

/** Runs in the page. Rebuilds its views in Yoga and describes those that get another size. */
function compareLayouts([Yoga, tolerance]) {
  const config = Yoga.Config.create();
  // React Native's default: it keeps Yoga's departures from CSS.
  config.setErrata(Yoga.ERRATA_ALL);
  const root = document.getElementById('root');
  const browserRects = new Map(
    [root, ...root.querySelectorAll('*')].map(view => [view, view.getBoundingClientRect()]),
  );
  const phoneDefaults = document.head.appendChild(document.createElement('style'));
  phoneDefaults.textContent = ':where([dir=auto], input, textarea, svg) { flex-shrink: 0 }';

  function applyStyle(node, element) {
    const style = element.computedStyleMap();
    const getValue = property => style.get(property).toString();
    function applyLength(property, setter, ...leadingArgs) {
      const value = getValue(property);
      if (/^-?[\d.]+(px|%)$/.test(value)) {
        node[setter](...leadingArgs, /^0%$|px$/.test(value) ? parseFloat(value) : value);
      }
    }
    function applyKeyword(property, setter, enumName) {
      const constant = Yoga[`${enumName}_${getValue(property).toUpperCase().replace('-', '_')}`];
      if (constant !== undefined) {
        node[setter](constant);
      }
    }
    for (const dimension of ['Width', 'Height']) {
      applyLength(dimension, `set${dimension}`);
      applyLength(`max-${dimension}`, `setMax${dimension}`);
      // Only react-native-web gives each view a minimum of 0.
      if (getValue(`min-${dimension}`) !== '0px') {
        applyLength(`min-${dimension}`, `setMin${dimension}`);
      }
    }
    for (const side of ['left', 'top', 'right', 'bottom']) {
      const edge = Yoga[`EDGE_${side.toUpperCase()}`];
      applyLength(side, 'setPosition', edge);
      applyLength(`margin-${side}`, 'setMargin', edge);
      applyLength(`padding-${side}`, 'setPadding', edge);
      if (getValue(`border-${side}-style`) !== 'none') {
        applyLength(`border-${side}-width`, 'setBorder', edge);
      }
    }
    applyLength('row-gap', 'setGap', Yoga.GUTTER_ROW);
    applyLength('column-gap', 'setGap', Yoga.GUTTER_COLUMN);
    applyLength('flex-basis', 'setFlexBasis');
    node.setFlexGrow(Number(getValue('flex-grow')));
    node.setFlexShrink(Number(getValue('flex-shrink')));
    node.setAspectRatio(parseFloat(getValue('aspect-ratio')));
    applyKeyword('flex-direction', 'setFlexDirection', 'FLEX_DIRECTION');
    applyKeyword('flex-wrap', 'setFlexWrap', 'WRAP');
    applyKeyword('align-items', 'setAlignItems', 'ALIGN');
    applyKeyword('align-self', 'setAlignSelf', 'ALIGN');
    applyKeyword('position', 'setPositionType', 'POSITION_TYPE');
    if ([getValue('overflow-x'), getValue('overflow-y')].includes('auto')) {
      node.setOverflow(Yoga.OVERFLOW_SCROLL);
    }
  }

  function measureContent(element, maxWidth) {
    const copy = document.body.appendChild(element.cloneNode(true));
    copy.style.cssText += `position: absolute; inset: auto; padding: 0; border: 0; min-height: 0;
      height: auto; width: max-content; max-width: ${isNaN(maxWidth) ? 'none' : `${maxWidth + 1}px`}`;
    const { width, height } = copy.getBoundingClientRect();
    copy.remove();
    return { width, height };
  }

  function buildViews(element) {
    const { display } = getComputedStyle(element);
    if (display === 'none' || display === 'contents') {
      return display === 'none' ? [] : [...element.children].flatMap(buildViews);
    }
    const node = Yoga.Node.create(config);
    applyStyle(node, element);
    const children = display === 'flex' ? [...element.children].flatMap(buildViews) : [];
    children.forEach((child, index) => node.insertChild(child.node, index));
    if (display !== 'flex') {
      node.setMeasureFunc(maxWidth => measureContent(element, maxWidth));
    }
    return [{ element, node, children }];
  }

  /** A wrong width spreads to descendants and a wrong height to ancestors; this lists the origins. */
  function describeDifferences({ element, node, children }) {
    const expected = browserRects.get(element);
    const actual = node.getComputedLayout();
    const differsIn = dimension => Math.abs(expected[dimension] - actual[dimension]) > tolerance;
    const formatSize = ({ width, height }) => `${Math.round(width)}×${Math.round(height)}`;
    const name = (element.textContent || element.closest('[aria-label]')?.ariaLabel) ?? '';
    const description = `"${name.slice(0, 50)}": ${formatSize(actual)}, expected ${formatSize(expected)}`;
    if (differsIn('width')) {
      return [description];
    }
    const childDescriptions = children.flatMap(describeDifferences);
    return differsIn('height') && childDescriptions.length === 0
      ? [description]
      : childDescriptions;
  }

  const [rootView] = buildViews(root);
  rootView.node.calculateLayout(root.offsetWidth, root.offsetHeight);
  const descriptions = describeDifferences(rootView);
  rootView.node.freeRecursive();
  phoneDefaults.remove();
  return descriptions;
}

/** The views whose size on a phone differs from the browser's by more than `tolerance` points. */
export async function listYogaDifferences(page: Page, tolerance = 16): Promise<string[]> {
  await page.route('/yoga-layout/**', route =>
    route.fulfill({ path: `node_modules${new URL(route.request().url()).pathname}` }),
  );
  const yoga = await page.evaluateHandle(
    "import('/yoga-layout/dist/src/index.js').then(module => module.default)",
  );
  return page.evaluate(compareLayouts, [yoga, tolerance]);
}
