import { MAX_SHAPE_COUNT, MAX_SHAPE_TEXT_LENGTH, type Photo, type Point, type Shape } from '@logbook/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHeaderDayText } from '../../../data/use-header-day-text';
import { useFailureFeedback } from '../../../ui/feedback/use-feedback';
import { Icon } from '../../../ui/Icon';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { Row } from '../../../ui/layout/Box';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { TextSheet } from '../../../ui/sheets/TextSheet';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useProject } from '../../projects/project-queries';
import { AnnotationCanvas } from './AnnotationCanvas';
import { AnnotationToolbar, type Brush } from './AnnotationToolbar';

interface AnnotatorProps {
  photo: Pick<Photo, 'projectId' | 'day' | 'caption' | 'shapes' | 'widthPx' | 'heightPx'>;
  /** The photo without its annotation. */
  image: ReactNode;
  onChange: (shapes: Shape[]) => void;
  /** A button in the navigation bar. */
  trailing?: ReactNode;
  /** Content between the navigation bar and the photo. */
  header?: ReactNode;
  /** The buttons below the tools. */
  children: ReactNode;
}

export function Annotator({ photo, image, onChange, trailing, header, children }: AnnotatorProps): ReactElement {
  const { shapes } = photo;
  const { t } = useTranslation();
  const showFailure = useFailureFeedback();
  const projectName = useProject(photo.projectId).data?.name;
  const dayText = useHeaderDayText(photo.day);
  const [brush, setBrush] = useState<Brush>({ tool: 'arrow', color: 'red' });
  const [textCenter, setTextCenter] = useState<Point | null>(null);
  const showsTextHint = brush.tool === 'text' && textCenter === null && !shapes.some((shape) => shape.type === 'text');
  // In the navigation bar, the hint neither covers nor moves the photo.
  const textHint = showsTextHint ? t('annotator.textHint') : undefined;

  function addShape(shape: Shape): void {
    if (shapes.length < MAX_SHAPE_COUNT) onChange([...shapes, shape]);
    else showFailure(t('annotator.tooManyShapes'));
  }

  function handleTextClose(text: string | null): void {
    if (textCenter && text !== null) addShape({ type: 'text', color: brush.color, center: textCenter, text });
    setTextCenter(null);
  }

  return (
    <>
      <NavigationBar
        title={t('annotator.title')}
        subtitle={projectName}
        subtitleDetail={dayText}
        instruction={textHint}
        leaveAction="close"
        trailing={trailing}
      />
      {header}
      <AnnotationCanvas
        {...brush}
        size={photo}
        image={image}
        shapes={shapes}
        onStroke={addShape}
        onTextPoint={setTextCenter}
      />
      <ActionBar>
        {photo.caption !== null && (
          <Row gap="sm" style={styles.caption}>
            <Icon icon={MessageSquareText} size={20} color="textSecondary" />
            <Text variant="label" numberOfLines={1}>
              {photo.caption}
            </Text>
          </Row>
        )}
        <AnnotationToolbar
          brush={brush}
          canUndo={shapes.length > 0}
          onChange={setBrush}
          onUndo={() => onChange(shapes.slice(0, -1))}
        />
        {children}
      </ActionBar>
      {textCenter && (
        <TextSheet
          title={t('annotator.textTitle')}
          placeholder={t('annotator.textPlaceholder')}
          maxLength={MAX_SHAPE_TEXT_LENGTH}
          onClose={handleTextClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: SPACING.xs },
});
