import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { View } from "react-native";
import { AppText, Button } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";

function CrashMessage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslator();
  return (
    <View className="flex-1 justify-center gap-4 bg-page p-8">
      <AppText role="heading" centred variant="heading">
        {t("crash.title")}
      </AppText>
      <AppText centred colour="muted">
        {t("crash.body")}
      </AppText>
      <Button label={t("crash.back")} onPress={() => resetErrorBoundary()} />
    </View>
  );
}

export function CrashGuard({
  onBack,
  children,
}: {
  onBack?: () => void;
  children: ReactNode;
}) {
  return (
    <ErrorBoundary FallbackComponent={CrashMessage} onReset={onBack}>
      {children}
    </ErrorBoundary>
  );
}
