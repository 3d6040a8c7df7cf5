import { HOST_PAGE } from "@companion/core/contracts/files";
import type { Cmi } from "@companion/core/contracts/scorm";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { useHostBridge } from "@/hooks/lessons/useHostBridge";
import { ContentFrame } from "./viewers/ContentFrame";
import type { ContentFrameHandle } from "./viewers/viewerProps";

interface RunningPartProps {
  baseUrl: string;
  href: string;
  title: string;
  cmiToLaunch(): Cmi;
  onCommit(cmi: Cmi): void;
  onFail(): void;
  /** Where Back leads in a package of several parts. */
  onBackToList?(): void;
  isDone: boolean;
  /** The way on from a package of one part. */
  footer: ReactNode;
}

const BACK_ACTIONS = ["GO_BACK", "POP"];

/** One item of a package. It has the screen to itself until it is done or has ended its session. */
export function RunningPart(props: RunningPartProps): ReactElement {
  const { baseUrl, href, title, cmiToLaunch, onCommit, onFail, onBackToList, isDone, footer } = props;
  const navigation = useNavigation();
  const frame = useRef<ContentFrameHandle>(null);
  const isLeaving = useRef(false);
  const bridge = useHostBridge({
    send: (command) => frame.current?.send(command),
    launch: () => ({ type: "launch", href, title, cmi: cmiToLaunch() }),
    onCommit,
    onFail,
  });

  usePreventRemove(true, ({ data: { action } }) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    const leave = onBackToList && BACK_ACTIONS.includes(action.type) ? onBackToList : () => navigation.dispatch(action);
    void bridge.close().then(leave);
  });

  const wayOn = onBackToList ? (
    <ActionBar>
      <Button size="medium" label="All parts" className="flex-1" onPress={navigation.goBack} />
    </ActionBar>
  ) : (
    footer
  );

  return (
    <>
      <View className="flex-1 border-t border-border">
        <ContentFrame
          ref={frame}
          uri={baseUrl + HOST_PAGE}
          baseUri={baseUrl}
          title={title}
          onMessage={bridge.receive}
          onFail={onFail}
        />
      </View>
      {(isDone || bridge.isFinished) && wayOn}
    </>
  );
}
