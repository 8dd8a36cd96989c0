import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Code from 'lucide-react-native/icons/code';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Folder from 'lucide-react-native/icons/folder';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plane from 'lucide-react-native/icons/plane';
import Rocket from 'lucide-react-native/icons/rocket';
import Sprout from 'lucide-react-native/icons/sprout';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { ProjectIconKey } from '../../constants/projectLooks';
import type { Project } from '../../types/records';
import type { Glyph } from '../Icon';
import { IconTile } from '../IconTile';

const GLYPHS = new Map<string, Glyph>(
  Object.entries({
    'book-open': BookOpen,
    briefcase: Briefcase,
    camera: Camera,
    code: Code,
    dumbbell: Dumbbell,
    folder: Folder,
    'graduation-cap': GraduationCap,
    hammer: Hammer,
    heart: Heart,
    house: House,
    music: Music,
    palette: Palette,
    'party-popper': PartyPopper,
    'pen-line': PenLine,
    plane: Plane,
    rocket: Rocket,
    sprout: Sprout,
    wallet: Wallet,
  } satisfies Record<ProjectIconKey, Glyph>),
);

/** A folder stands in for an icon that a newer version added. */
export const projectGlyph = (icon: string): Glyph => GLYPHS.get(icon) ?? Folder;

interface ProjectTileProps {
  project: Pick<Project, 'icon' | 'color'> | null | undefined;
  size?: number;
}

export function ProjectTile({ project, size }: ProjectTileProps): ReactElement {
  return (
    <IconTile
      glyph={projectGlyph(project?.icon ?? '')}
      color={project?.color}
      size={size}
    />
  );
}
