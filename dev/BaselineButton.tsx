import { useState } from "react";
import { Pressable, Text } from "react-native";

/** The smallest React Native screen that answers a tap. The benchmark compares the app with it. */
export function BaselineButton() {
  const [tapCount, setTapCount] = useState(0);
  return (
    <Pressable role="button" aria-label="baseline" onPress={() => setTapCount(tapCount + 1)}>
      <Text>{tapCount}</Text>
    </Pressable>
  );
}
