// Runs scripts against react-native-libsodium's JSI binding, on JavaScriptCore. It then calls their
// runNextTask(), which returns the milliseconds to sleep before the next call, or -1 to exit.
#include <JSCRuntime.h>
#include <jsi/decorator.h>
#include <react-native-libsodium.h>
#include <sys/resource.h>
#include <unistd.h>

#include <chrono>
#include <cmath>
#include <cstdio>
#include <fstream>
#include <iostream>
#include <sstream>
#include <thread>

namespace jsi = facebook::jsi;

// Hermes copies UTF-16 strings directly, whereas JSCRuntime truncates ASCII ones at U+0000.
class HostRuntime : public jsi::RuntimeDecorator<> {
 public:
  explicit HostRuntime(jsi::Runtime &runtime) : RuntimeDecorator(runtime) {}

  jsi::String createStringFromUtf16(const char16_t *units, size_t length) override {
    std::string json = "\"";
    for (size_t index = 0; index < length; index++) {
      char escape[7];
      std::snprintf(escape, sizeof(escape), "\\u%04x", units[index]);
      json += escape;
    }
    json += '"';
    const auto *bytes = reinterpret_cast<const uint8_t *>(json.data());
    return jsi::Value::createFromJsonUtf8(plain(), bytes, json.size()).getString(plain());
  }
};

static jsi::Value printLine(jsi::Runtime &runtime, const jsi::Value &, const jsi::Value *values,
                            size_t) {
  std::cout << values[0].toString(runtime).utf8(runtime) << std::endl;
  return jsi::Value::undefined();
}

// Returns null at the end of stdin.
static jsi::Value readLine(jsi::Runtime &runtime, const jsi::Value &, const jsi::Value *, size_t) {
  std::string line;
  if (!std::getline(std::cin, line)) return jsi::Value::null();
  return jsi::String::createFromUtf8(runtime, line);
}

// limitAddressSpace(headroomBytes) makes larger allocations fail. Infinity removes the limit.
static jsi::Value limitAddressSpace(jsi::Runtime &, const jsi::Value &, const jsi::Value *values,
                                    size_t) {
  const double headroomBytes = values[0].asNumber();
  rlim_t pageCount = 0;
  std::ifstream("/proc/self/statm") >> pageCount;
  rlimit limit;
  getrlimit(RLIMIT_AS, &limit);
  limit.rlim_cur = std::isinf(headroomBytes)
                       ? limit.rlim_max
                       : pageCount * getpagesize() + static_cast<rlim_t>(headroomBytes);
  setrlimit(RLIMIT_AS, &limit);
  return jsi::Value::undefined();
}

static void addGlobalFunction(jsi::Runtime &runtime, const char *name, jsi::HostFunctionType body) {
  const auto id = jsi::PropNameID::forAscii(runtime, name);
  runtime.global().setProperty(runtime, id,
                               jsi::Function::createFromHostFunction(runtime, id, 1, body));
}

int main(int argumentCount, char **arguments) {
  if (argumentCount < 2) {
    std::cerr << "Usage: host SCRIPT...\n";
    return 2;
  }
  std::ios::sync_with_stdio(false);

  const auto engine = facebook::jsc::makeJSCRuntime();
  HostRuntime hostRuntime(*engine);
  jsi::Runtime &runtime = hostRuntime;
  try {
    ReactNativeLibsodium::installLibsodium(runtime);
    addGlobalFunction(runtime, "printLine", printLine);
    addGlobalFunction(runtime, "readLine", readLine);
    addGlobalFunction(runtime, "limitAddressSpace", limitAddressSpace);
    for (int index = 1; index < argumentCount; index++) {
      std::stringstream script;
      script << std::ifstream(arguments[index]).rdbuf();
      runtime.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script.str()),
                                 arguments[index]);
    }

    // JavaScriptCore drains promise jobs whenever a call returns to the host.
    const auto runNextTask = runtime.global().getPropertyAsFunction(runtime, "runNextTask");
    for (double delayMs; (delayMs = runNextTask.call(runtime).asNumber()) >= 0;) {
      std::this_thread::sleep_for(std::chrono::duration<double, std::milli>(delayMs));
    }
  } catch (const std::exception &error) {
    std::cerr << error.what() << '\n';
    return 1;
  }
}
