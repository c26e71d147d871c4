import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export interface ModalControls {
  isOpen: boolean;
  /** Called when the user dismisses the modal, also with Android's Back. */
  onClose(): void;
  /** Called once it is gone. iOS cannot present another modal or a system sheet before that. */
  onClosed?(): void;
}

interface AppModalProps extends ModalControls {
  placement: 'bottom' | 'center';
  children: ReactNode;
}

/** The only user of react-native-modal. */
export function AppModal({
  isOpen,
  onClose,
  onClosed = () => undefined,
  placement,
  children,
}: AppModalProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isSliding = placement === 'bottom' && !isMotionReduced;

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  return (
    <Modal
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onClosed}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={motion.openDurationMs}
      animationOutTiming={motion.closeDurationMs}
      backdropTransitionInTiming={motion.openDurationMs}
      backdropTransitionOutTiming={motion.closeDurationMs}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.content, styles[placement]]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
