import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFailure, Failure } from './Failure';

/** Offers a fresh start instead of a blank screen. Drafts and unsent messages live outside it. */
export class CrashBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <View style={styles.centre}>
        <Failure
          {...describeFailure(this.state.error)}
          onRetry={() => this.setState({ error: null })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
