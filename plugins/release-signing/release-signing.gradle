// Expo's template signs releases with a public debug key. Anyone could then sign an update that
// reads the app's private storage and key store.
def propertyNames = [
    "KEEPSTICK_STORE_FILE",
    "KEEPSTICK_STORE_PASSWORD",
    "KEEPSTICK_KEY_ALIAS",
    "KEEPSTICK_KEY_PASSWORD",
]
def missingNames = propertyNames.findAll { !project.findProperty(it) }

if (missingNames.isEmpty()) {
    def releaseSigning = project.android.signingConfigs.maybeCreate("release")
    releaseSigning.storeFile = project.file(project.property("KEEPSTICK_STORE_FILE"))
    releaseSigning.storePassword = project.property("KEEPSTICK_STORE_PASSWORD")
    releaseSigning.keyAlias = project.property("KEEPSTICK_KEY_ALIAS")
    releaseSigning.keyPassword = project.property("KEEPSTICK_KEY_PASSWORD")
    project.android.buildTypes.release.signingConfig = releaseSigning
} else {
    project.gradle.taskGraph.whenReady { taskGraph ->
        if (taskGraph.hasTask(":app:packageRelease") || taskGraph.hasTask(":app:packageReleaseBundle")) {
            throw new GradleException("A release build needs these Gradle properties: ${missingNames.join(', ')}")
        }
    }
}
