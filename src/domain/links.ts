const SCREENS = [
  'home',
  'today',
  'projects',
  'timer',
  'statistics',
  'notes',
  'premium',
] as const;

export type AppLink =
  { to: (typeof SCREENS)[number] } | { to: 'project'; id: string };

export const linkTo = (link: AppLink): string =>
  link.to === 'project' ? `furrow://project/${link.id}` : `furrow://${link.to}`;

/** Null for anything that is not one of ours. */
export function parseLink(url: string): AppLink | null {
  const [, name, id] =
    /^furrow:\/\/([a-z]+)(?:\/([\w-]+))?\/?$/i.exec(url) ?? [];
  if (id) {
    return name?.toLowerCase() === 'project' ? { to: 'project', id } : null;
  }
  const to = SCREENS.find(screen => screen === name?.toLowerCase());
  return to ? { to } : null;
}
