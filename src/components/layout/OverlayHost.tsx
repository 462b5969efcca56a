import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { DismissContext, useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { Coverable } from './Coverable';

/**
 * Draws sheets and dialogs over the app. They are views in the tree, not native modals, because iOS
 * drops a modal that opens while another is closing. Only the top one can be reached.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const { shell } = useServices();
  const { stack } = useOverlays();
  const top = stack.at(-1);
  useEffect(() => top && shell.interceptBack(top.dismiss), [shell, top]);

  return (
    <>
      <Coverable isCovered={top !== undefined}>{children}</Coverable>
      {stack.map((overlay) => (
        <Coverable key={overlay.id} isCovered={overlay !== top} style={styles.layer}>
          <DismissContext value={overlay.dismiss}>{overlay.content}</DismissContext>
        </Coverable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
});
