import type { ComponentType, ReactElement } from 'react';

type StoryArgs = Record<string, unknown>;

interface StoryAnnotations {
  args?: StoryArgs;
  render?: ComponentType<StoryArgs>;
  decorators?: ((Story: ComponentType) => ReactElement)[];
}

/** The exports of a *.stories.tsx file. */
export type StoryModule = Record<string, StoryAnnotations> & {
  default: StoryAnnotations & { title: string; component?: ComponentType<StoryArgs> };
};

export interface RenderableStory {
  /** The file's title and the export's name, such as "Forecast/Hourly/Loading". */
  id: string;
  Component: ComponentType;
}

function composeStory(meta: StoryModule['default'], story: StoryAnnotations): ComponentType {
  const Content = story.render ?? meta.render ?? meta.component;
  if (!Content) {
    throw new Error(`A story of "${meta.title}" has neither render nor component.`);
  }
  const decorators = [...(story.decorators ?? []), ...(meta.decorators ?? [])];
  return decorators.reduce<ComponentType>(
    (Inner, decorate) => () => decorate(Inner),
    () => <Content {...meta.args} {...story.args} />,
  );
}

export function listStories({ default: meta, ...stories }: StoryModule): RenderableStory[] {
  return Object.entries(stories).map(([name, story]) => ({
    id: `${meta.title}/${name}`,
    Component: composeStory(meta, story),
  }));
}
