import { createContext, createElement, Fragment, use, type ComponentType } from 'react';
import type { Feature, SlotProps } from '@/navigation/feature';

// A context, because the screens that read the list are themselves in it.
export const FeaturesContext = createContext<Feature[]>([]);

/** Renders what the features have put into a named slot. */
export function Slot<Name extends keyof SlotProps>({ name, props }: { name: Name; props?: SlotProps[Name] }) {
  return use(FeaturesContext).map(({ slots }, position) => {
    const part = slots?.[name] as ComponentType | undefined;
    return <Fragment key={position}>{part && createElement(part, props as object)}</Fragment>;
  });
}
