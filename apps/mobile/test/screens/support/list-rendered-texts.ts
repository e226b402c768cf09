import { getDefaultNormalizer, screen } from '@testing-library/react-native';

/** Returns the content of each text that `runChange` mounts or renders again. A render replaces an element's props. */
export async function listRenderedTexts(runChange: () => Promise<void>): Promise<string[]> {
  const listTextElements = () => screen.getAllByText(/./, { includeHiddenElements: true });
  const earlierProps = new Set(listTextElements().map((element) => element.props));

  await runChange();

  return listTextElements()
    .filter((element) => !earlierProps.has(element.props))
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''))
    .map(getDefaultNormalizer());
}
