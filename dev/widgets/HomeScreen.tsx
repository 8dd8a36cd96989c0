import Lock from 'lucide-react-native/icons/lock';
import {
  useEffect,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { COLORS, type Scheme } from '../../src/constants/colors';
import { dayAt } from '../../src/domain/days';
import {
  clockTime,
  countdownText,
  joinDetails,
  shortDate,
} from '../../src/domain/wording';
import type { Instant } from '../../src/types/fields';
import { useWatched } from '../panel/controls';
import { clock } from '../standIns/clock';
import { WIDGET_KINDS, type WidgetKind } from './faces';
import { Bar, Opens } from './parts';
import { liveActivity, widgetSnapshot } from './standIn';
import './widgets.css';

function staleTime(at: Instant, now: Instant): string {
  const day = dayAt(at, clock);
  const date = day === dayAt(now, clock) ? '' : `${shortDate(day, day)}, `;
  return `As of ${date}${clockTime(at, clock.utcOffsetMin(at))}`;
}

function Widget({
  kind: { title, Symbol, link, needsPremium, size, face },
  now,
}: {
  kind: WidgetKind;
  now: Instant;
}): ReactElement | null {
  const snapshot = useWatched(widgetSnapshot);
  const entry =
    snapshot?.entries.findLast(({ at }) => at <= now) ?? snapshot?.entries[0];
  if (!snapshot || !entry) {
    return null;
  }
  const isLocked = needsPremium && !snapshot.premium;
  return (
    <article className={`widget ${size}`} aria-label={`${title} widget`}>
      <Opens link={isLocked ? { to: 'premium' } : link} className="heading">
        <Symbol size={14} aria-hidden />
        {title}
      </Opens>
      <div className="face">
        {isLocked ? (
          <>
            <b>
              <Lock size={13} aria-hidden /> Premium
            </b>
            <span className="muted">Tap to unlock this widget.</span>
          </>
        ) : (
          face(snapshot, entry)
        )}
      </div>
      {!isLocked && entry.isStale && (
        <small className="muted">{staleTime(snapshot.generatedAt, now)}</small>
      )}
    </article>
  );
}

function LockScreen({ now }: { now: Instant }): ReactElement | null {
  const content = useWatched(liveActivity);
  if (!content) {
    return null;
  }
  const { phaseName, projectName, plannedSec, endsAt, remainingSec } = content;
  const isPaused = endsAt === null;
  const leftSec = isPaused
    ? remainingSec
    : Math.min(remainingSec, Math.max(0, Math.ceil((endsAt - now) / 1000)));
  return (
    <article className="medium" aria-label="Lock Screen timer">
      <Opens link={{ to: 'timer' }} className="activity">
        <span>
          <b>{joinDetails(phaseName, isPaused && 'Paused')}</b>
          {projectName}
        </span>
        <span className="figure">
          {leftSec === 0 ? 'Finished' : countdownText(leftSec)}
        </span>
        <Bar percent={(leftSec * 100) / plannedSec} />
      </Opens>
    </article>
  );
}

export function HomeScreen({ scheme }: { scheme: Scheme }): ReactElement {
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(ticking);
  }, []);
  const palette: CSSProperties = Object.fromEntries(
    Object.entries(COLORS[scheme]).map(([name, color]) => [`--${name}`, color]),
  );
  return (
    <div className="home-screen" style={palette}>
      <LockScreen now={now} />
      {WIDGET_KINDS.map(kind => (
        <Widget key={kind.title} kind={kind} now={now} />
      ))}
    </div>
  );
}
