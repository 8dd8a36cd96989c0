.home-screen {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
  flex: 1 0 100%;
  min-width: 0;
  margin: 4px -16px 0;
  padding: 8px;
  border-radius: 28px;
  background: var(--track);
  color: var(--text);
  font: 13px/1.25 Inter;

  a {
    color: inherit;
    text-decoration: none;
  }
  b {
    font-size: 15px;
    font-weight: 600;
  }
  small {
    font-size: 11px;
    white-space: nowrap;
  }
  .medium {
    grid-column: span 2;
  }
  .muted {
    color: var(--muted);
  }
  .figure {
    font: 800 34px/1.15 Inter;
    font-variant-numeric: tabular-nums;
  }
  .bar {
    display: flex;
    height: 6px;
    border-radius: 3px;
    background: rgb(from var(--accent) r g b / 0.2);

    span {
      border-radius: inherit;
      background: var(--accent);
    }
  }

  .widget,
  .face {
    display: flex;
    flex-direction: column;
    gap: 4px;
  }
  .widget {
    position: relative;
    height: 118px;
    padding: 14px;
    border-radius: 20px;
    background: var(--card);
  }
  .face {
    flex: 1;
    justify-content: end;
    min-height: 0;
  }
  .heading {
    display: flex;
    align-items: center;
    gap: 6px;
    font-weight: 600;

    /* The whole widget is the link. */
    &::after {
      content: '';
      position: absolute;
      inset: 0;
    }
    svg {
      padding: 4px;
      border-radius: 7px;
      background: var(--tint);
      color: var(--onTint);
    }
  }
  .note {
    display: -webkit-box;
    margin: 4px 0 auto;
    overflow: hidden;
    overflow-wrap: anywhere;
    white-space: pre-line;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 4;
  }
  .project {
    position: relative;
    display: flex;
    flex: 0 1 32px;
    align-items: center;
    gap: 8px;
    font-weight: 600;

    &:last-child {
      margin-bottom: auto;
    }
    b {
      flex: 1;
    }
    > span {
      min-width: 40px;
      text-align: right;
    }
    .bar {
      width: 72px;
    }
  }
  .project b,
  .activity > span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .activity {
    --accent: var(--onFill);
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: 8px 12px;
    padding: 14px;
    border-radius: 20px;
    background: var(--header);
    color: var(--onFill);

    b {
      display: block;
    }
    .bar {
      grid-column: span 2;
    }
  }
}
