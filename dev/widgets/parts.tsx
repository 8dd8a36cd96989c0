import type { ReactElement, ReactNode } from 'react';
import { linkTo, type AppLink } from '../../src/domain/links';
import { incomingLinks } from '../standIns/links';

interface OpensProps {
  link: AppLink;
  className: string;
  children: ReactNode;
}

export function Opens({ link, className, children }: OpensProps): ReactElement {
  return (
    <a
      href={linkTo(link)}
      className={className}
      onClick={event => {
        event.preventDefault();
        incomingLinks.emit(linkTo(link));
      }}
    >
      {children}
    </a>
  );
}

export function Bar({ percent }: { percent: number }): ReactElement {
  return (
    <span className="bar">
      <span style={{ width: `${percent}%` }} />
    </span>
  );
}
