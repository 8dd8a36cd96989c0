import { createContext, useContext } from 'react';
import { WIDTH } from '../constants/tokens';

/** The width of the app's window or, inside a split view, of the pane. */
export const PaneWidthContext = createContext(0);

export const usePaneWidth = (): number => useContext(PaneWidthContext);

export const useIsWide = (): boolean => usePaneWidth() >= WIDTH.wide;

/** Whether the project list is showing beside this pane. */
export const BesideListContext = createContext(false);
