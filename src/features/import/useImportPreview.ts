import { useState } from 'react';

import { buildImportPreview, type ImportOptions, type ImportPreview } from '../../domain/import/importPreview';
import type { ImportSource } from '../../domain/import/importSource';
import { isTranslationList, type List } from '../../domain/lists/list';

interface PreviewState {
  overrides: Partial<ImportOptions>;
  preview: ImportPreview;
}

function hasReversedLanguages({ suggestedLangA, suggestedLangB }: ImportPreview, list: List): boolean {
  return isTranslationList(list) && suggestedLangA === list.langB && suggestedLangB === list.langA;
}

/** Holds the preview of `source` for the options that the user has changed. */
export function useImportPreview(source: ImportSource, initialList: List | undefined) {
  const createState = (overrides: Partial<ImportOptions>) => ({
    overrides,
    preview: buildImportPreview(source, overrides),
  });

  function swapColumns({ overrides, preview }: PreviewState): PreviewState {
    return createState({ ...overrides, columnA: preview.options.columnB, columnB: preview.options.columnA });
  }

  function alignColumns(previous: PreviewState, list: List | undefined): PreviewState {
    return list && hasReversedLanguages(previous.preview, list) ? swapColumns(previous) : previous;
  }

  const [state, setState] = useState(() => alignColumns(createState({}), initialList));

  function changeOptions(changes: Partial<ImportOptions>) {
    const { rowDelimiter, isHtml } = state.overrides;
    // Another delimiter gives other columns, so it discards the choices that refer to them.
    const keptOverrides = changes.delimiter ? { rowDelimiter, isHtml } : state.overrides;
    setState(createState({ ...keptOverrides, ...changes }));
  }

  return {
    preview: state.preview,
    changeOptions,
    swapSides: () => setState(swapColumns(state)),
    /** Swaps the sides if the source has the languages of `list` in the opposite order. */
    alignSidesWith: (list: List | undefined) => setState(alignColumns(state, list)),
  };
}
