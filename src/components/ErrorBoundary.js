import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState, IllustrationCard } from './EmptyState';
import { ThemedImage } from './ThemedImage';

// A bitmap, because a chart could throw the same error again.
const renderMilkyWay = (size) => (
  <ThemedImage source={require('../../assets/textures/milky-way-band.jpg')} style={size} />
);

/** Replaces a subtree that threw with a way back. `onReset` runs before the subtree remounts. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? <ErrorMessage onReset={this.resetError} /> : this.props.children;
  }
}

function ErrorMessage({ onReset }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IllustrationCard renderPicture={renderMilkyWay} />}
      title={t('error.title')}
      message={t('error.message')}
    >
      <Button label={t('error.action')} onPress={onReset} />
    </EmptyState>
  );
}
